import './controls.css';

import {useAtomValue} from 'jotai';
import {useState} from 'react';

import type {Services} from '@/services/Services';

import {activityLogAtom} from '../activityLog';
import type {FixPlayer} from '../FixPlayer';
import {loadSampleData} from '../sampleData/loadSampleData';
import {PositionSlider} from './PositionSlider';
import {SettingSelect} from './SettingSelect';

interface Props {
  services: Services;
  fixPlayer: FixPlayer;
}

export function ControlPanel({services, fixPlayer}: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const activityLog = useAtomValue(activityLogAtom);

  async function restartWithSampleData() {
    await loadSampleData(services);
    location.reload();
  }

  return (
    <>
      <button
        id="controls-toggle"
        title="Preview controls"
        aria-label="Preview controls"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <section>
          <strong>Simulated device</strong>
          <SettingSelect
            label="Playback rate"
            name="playbackRate"
            options={['auto', 0, 1, 10, 60, 300]}
          />
          <PositionSlider fixPlayer={fixPlayer} />
          <SettingSelect
            label="GPS"
            name="gps"
            options={[
              'available',
              'weak',
              'no_signal',
              'services_off',
              'no_hardware',
            ]}
          />
          <SettingSelect
            label="Location permission"
            name="locationPermission"
            options={['granted', 'approximate', 'denied', 'blocked']}
          />
          <SettingSelect
            label="Camera"
            name="camera"
            options={['granted', 'denied', 'blocked', 'no_hardware']}
          />
          <SettingSelect
            label="Battery, %"
            name="batteryPercent"
            options={[100, 50, 20, 5]}
          />
          <SettingSelect
            label="Unplugged"
            name="isUnplugged"
            options={[false, true]}
          />
          <SettingSelect
            label="Free space, GB"
            name="freeSpaceGb"
            options={[41.2, 0.8]}
          />
          <SettingSelect
            label="Network"
            name="network"
            options={['online', 'slow', 'offline']}
          />
          <SettingSelect
            label="Storage"
            name="storage"
            options={['available', 'full']}
          />
          <SettingSelect
            label="System services"
            name="systemServices"
            options={['available', 'slow', 'failing']}
          />
          <SettingSelect
            label="Voices installed"
            name="hasVoices"
            options={[true, false]}
          />
          <button onClick={restartWithSampleData}>Load sample data</button>
          {activityLog.map((message, index) => (
            <p key={index}>{message}</p>
          ))}
        </section>
      )}
    </>
  );
}
