#controls {
  position: fixed;
  z-index: 10000;
  top: 50%;
  right: 0;
  display: flex;
  align-items: center;
  transform: translateY(-50%);
  font: 13px/18px Inter-Regular;
  color: white;
}

/* Narrower than the smallest gutter, so that it covers no control of the app. */
#controls-toggle {
  width: 9px;
  height: 64px;
  border-radius: 6px 0 0 6px;
  background: #8a8f9c99;
}

#controls section {
  display: grid;
  gap: 8px;
  width: 296px;
  max-height: 100vh;
  padding: 14px;
  overflow-y: auto;
  border-radius: 12px 0 0 12px;
  background: #16181c;
}

#controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

#controls section :is(select, input, button) {
  min-width: 116px;
  padding: 4px;
  border-radius: 6px;
  background: #34373f;
}

#controls p {
  color: #c3c5cc;
}
