import {RowLabel, type RowLabelProps} from './RowLabel';
import {Switch} from './Switch';

interface Props extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({value, onChange, ...labelProps}: Props) {
  return (
    <Switch label={labelProps.title} value={value} onChange={onChange}>
      <RowLabel {...labelProps} />
    </Switch>
  );
}
