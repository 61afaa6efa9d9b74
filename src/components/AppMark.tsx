import AppMarkSvg from '@/assets/appMark.svg';

interface Props {
  size: number;
  color: string;
}

export function AppMark({size, color}: Props) {
  return <AppMarkSvg width={size} height={size} color={color} aria-hidden />;
}
