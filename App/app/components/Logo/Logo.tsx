import Svg, { Path, Rect } from 'react-native-svg';

/** The app's icon: a parcel with a ledger's lines on one side. */
export function Logo({ size = 72 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 108 108">
      <Rect width={108} height={108} rx={24} fill="#0062D1" />
      <Path
        fill="#FFFFFF"
        d="M54 20 82 35 54 50 26 35Z M24 39.5 51.5 54.3V88L24 73Z"
      />
      <Path
        fill="#B9D8FF"
        d="M84 39.5V46L56.5 60.8V54.3Z M84 53V59.5L56.5 74.3V67.8Z M84 66.5V73L56.5 88V81.3Z"
      />
    </Svg>
  );
}
