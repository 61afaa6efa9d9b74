import {useAtom} from 'jotai';

import {previewSettingsAtom, type PreviewSettings} from '../previewSettings';

interface Props<Name extends keyof PreviewSettings> {
  label: string;
  name: Name;
  options: PreviewSettings[Name][];
}

export function SettingSelect<Name extends keyof PreviewSettings>({
  label,
  name,
  options,
}: Props<Name>) {
  const [settings, updateSettings] = useAtom(previewSettingsAtom);
  return (
    <label>
      {label}
      <select
        name={name}
        value={String(settings[name])}
        onChange={event =>
          updateSettings({[name]: options[event.target.selectedIndex]})
        }>
        {options.map(String).map(option => (
          <option key={option} value={option}>
            {option.replace('_', ' ')}
          </option>
        ))}
      </select>
    </label>
  );
}
