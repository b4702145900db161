import { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { PictureFrame } from './PictureFrame';

const DONE_DAY_CENTERS = [30, 60, 90, 120, 150, 180];
const SLIDERS = [
  { x: 22, y: 118, color: 'amber', fillWidth: 92, iconPath: 'M27 18h6v3h4v21H23V21h4z' },
  {
    x: 68,
    y: 186,
    color: 'indigo',
    fillWidth: 52,
    iconPath: 'M29 19a11 11 0 1 0 12 14a9 9 0 0 1 -12 -14z',
  },
];

function WeekCard() {
  const { colors } = useTheme();
  return (
    <G transform="translate(40 26)">
      <Rect width={240} height={84} rx={16} fill={colors.todayCard} />
      <Rect x={18} y={18} width={104} height={10} rx={5} fill={colors.onPrimary} />
      {DONE_DAY_CENTERS.map((centerX) => (
        <G key={centerX} transform={`translate(${centerX} 55)`}>
          <Circle r={12} fill={colors.onPrimary} opacity={0.22} />
          <Path
            d="M-5 0l3.5 3.5l6.5 -7"
            fill="none"
            stroke={colors.onPrimary}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      ))}
      <Circle
        cx={210}
        cy={55}
        r={11}
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={2}
        strokeDasharray="4 3"
      />
    </G>
  );
}

function SliderCard({ x, y, color, fillWidth, iconPath }) {
  const { colors, getTint } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect width={230} height={60} rx={14} fill={colors.input} stroke={colors.border} />
      <Circle cx={30} cy={30} r={19} fill={getTint(color)} />
      <Path d={iconPath} fill={colors[color]} />
      <Rect x={62} y={14} width={58} height={8} rx={4} fill={colors.inputBorder} opacity={0.5} />
      <Rect x={62} y={36} width={150} height={6} rx={3} fill={getTint(color)} />
      <Rect x={62} y={36} width={fillWidth} height={6} rx={3} fill={colors[color]} />
      <Circle
        cx={62 + fillWidth}
        cy={39}
        r={8}
        fill={colors.input}
        stroke={colors[color]}
        strokeWidth={4}
      />
    </G>
  );
}

/** A week of recorded days above two answered scales. */
export function DiaryPicture() {
  return (
    <PictureFrame color="red">
      <WeekCard />
      {SLIDERS.map((slider) => (
        <SliderCard key={slider.color} {...slider} />
      ))}
    </PictureFrame>
  );
}
