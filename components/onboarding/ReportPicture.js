import { Circle, G, Path, Polyline, Rect } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { PictureFrame } from './PictureFrame';

const CHART_POINTS = [
  [20, 120],
  [38, 112],
  [56, 118],
  [74, 100],
  [92, 70],
  [110, 86],
  [130, 116],
  [150, 110],
];
const TEXT_ROWS = [
  { y: 158, color: 'red', width: 96 },
  { y: 180, color: 'teal', width: 74 },
  { y: 202, color: 'indigo', width: 88 },
];
const BADGES = [
  { x: 52, y: 88, color: 'red', iconPath: 'M3 -15L-10 3h8l-2 12L10 -4h-8z' },
  { x: 270, y: 150, color: 'teal', iconPath: 'M-8 -14h16v4h-3v19a5 5 0 0 1 -10 0v-19h-3z' },
  { x: 60, y: 206, color: 'indigo', iconPath: 'M-4 -12h8v8h8v8h-8v8h-8v-8h-8v-8h8z' },
];

function ReportPage() {
  const { colors, getTint } = useTheme();
  return (
    <G transform="translate(75 20)">
      <Rect width={170} height={230} rx={14} fill={colors.input} stroke={colors.border} />
      <Rect x={18} y={20} width={84} height={10} rx={5} fill={colors.red} />
      <Rect x={18} y={38} width={54} height={7} rx={3.5} fill={colors.inputBorder} opacity={0.5} />
      <Rect x={82} y={60} width={38} height={76} fill={getTint('red')} />
      <Path d="M18 136h134" stroke={colors.inputBorder} opacity={0.5} />
      <Polyline
        points={CHART_POINTS.join(' ')}
        fill="none"
        stroke={colors.red}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {CHART_POINTS.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={3.5} fill={colors.red} />
      ))}
      {TEXT_ROWS.map(({ y, color, width }) => (
        <G key={y}>
          <Circle cx={28} cy={y + 4} r={5} fill={colors[color]} />
          <Rect
            x={42}
            y={y}
            width={width}
            height={8}
            rx={4}
            fill={colors.inputBorder}
            opacity={0.5}
          />
        </G>
      ))}
    </G>
  );
}

/** A report page with a chart, among badges for an episode, a lab result and a visit. */
export function ReportPicture() {
  const { colors, getTint } = useTheme();
  return (
    <PictureFrame color="teal">
      <ReportPage />
      {BADGES.map(({ x, y, color, iconPath }) => (
        <G key={color} transform={`translate(${x} ${y})`}>
          <Circle r={29} fill={colors.input} stroke={colors.border} />
          <Circle r={24} fill={getTint(color)} />
          <Path d={iconPath} fill={colors[color]} />
        </G>
      ))}
    </PictureFrame>
  );
}
