import {View} from 'react-native';

/** Replaces every `.svg` import, which Metro turns into a component. */
export default function FakeSvgAsset(props) {
  return <View {...props} />;
}
