export function FakeCameraView() {
  return null;
}
