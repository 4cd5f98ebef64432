import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/layout/useTheme';

export type ArtName = 'dog' | 'cat' | 'pair' | 'paw' | 'search' | 'calendar' | 'photos';

/** Our line drawings. Each is drawn in a 120-unit square; `pair` is wider. */
export function Art({ name, size = 120 }: { name: ArtName; size?: number }) {
  const { colors } = useTheme();
  const Drawing = DRAWINGS[name];
  const width = name === 'pair' ? 200 : 120;
  return (
    <Svg width={(size * width) / 120} height={size} viewBox={`0 0 ${width} 120`} aria-hidden>
      <G
        fill="none"
        stroke={colors.accent}
        strokeWidth={size < 60 ? 4 : 2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Drawing ink={colors.accent} fur={colors.raised} shade={colors.accentEdge} />
      </G>
    </Svg>
  );
}

interface Paints {
  ink: string;
  fur: string;
  shade: string;
}

function Dog({ ink, fur, shade }: Paints) {
  return (
    <>
      <Path
        fill={fur}
        d="M60 20c-17 0-28 10-29 28-1 13 1 24 7 35 5 10 12 16 22 16s17-6 22-16c6-11 8-22 7-35-1-18-12-28-29-28Z"
      />
      <Path
        fill={shade}
        d="M41 25C28 22 18 30 13 47c-4 14-3 29 6 31s14-10 16-24c1-11 2-21 6-29Zm38 0c13-3 23 5 28 22 4 14 3 29-6 31s-14-10-16-24c-1-11-2-21-6-29Z"
      />
      <Path fill={shade} d="M54 87v6c0 8 12 8 12 0v-6l-6-4Z" />
      <Path d="M60 76v6m-14 0c3 7 11 7 14 0 3 7 11 7 14 0" />
      <Path fill={ink} d="M53 69c0-4 14-4 14 0 0 3-4 7-7 7s-7-4-7-7Z" />
      <Circle cx={47} cy={53} r={2.6} fill={ink} />
      <Circle cx={73} cy={53} r={2.6} fill={ink} />
    </>
  );
}

function Cat({ ink, fur, shade }: Paints) {
  return (
    <>
      <Path
        fill={fur}
        d="M25 56c-2-11-2-23 1-33 9 2 17 7 23 14a44 44 0 0 1 22 0c6-7 14-12 23-14 3 10 3 22 1 33 2 4 3 9 3 13 0 19-18 30-38 30S22 88 22 69c0-4 1-9 3-13Z"
      />
      <Path
        fill={shade}
        stroke="none"
        d="M31 31c4 2 8 5 11 9-4 2-8 5-11 8-1-6-1-11 0-17Zm58 0c-4 2-8 5-11 9 4 2 8 5 11 8 1-6 1-11 0-17Z"
      />
      <Path stroke={shade} d="M60 42v10m-7-9 1 6m13-6-1 6" />
      <Ellipse cx={45} cy={65} rx={2} ry={3.6} fill={ink} />
      <Ellipse cx={75} cy={65} rx={2} ry={3.6} fill={ink} />
      <Path fill={ink} d="M57 74h6l-3 3.5Z" />
      <Path d="M60 78v3m-9 1c3 4 7 3 9-1 2 4 6 5 9 1M34 76l-22-2m23 8-20 5m71-11 22-2m-23 8 20 5" />
    </>
  );
}

function DogAndCat(paints: Paints) {
  return (
    <>
      <G transform="translate(-4 0)">
        <Dog {...paints} />
      </G>
      <G transform="translate(98 12) scale(0.9)">
        <Cat {...paints} />
      </G>
    </>
  );
}

function Paw({ fur }: Paints) {
  return (
    <G fill={fur}>
      <Path d="M60 60c-9 0-13 8-19 15-5 6-7 10-5 15 3 8 14 3 24 3s21 5 24-3c2-5 0-9-5-15-6-7-10-15-19-15Z" />
      <Ellipse cx={48} cy={38} rx={9} ry={13} transform="rotate(-10 48 38)" />
      <Ellipse cx={72} cy={38} rx={9} ry={13} transform="rotate(10 72 38)" />
      <Ellipse cx={28} cy={58} rx={8} ry={11} transform="rotate(-28 28 58)" />
      <Ellipse cx={92} cy={58} rx={8} ry={11} transform="rotate(28 92 58)" />
    </G>
  );
}

function SmallPaw({ x, y, ink }: Paints & { x: number; y: number }) {
  return (
    <G stroke="none" transform={`translate(${x - 27} ${y - 27}) scale(0.45)`}>
      <Paw ink={ink} fur={ink} shade={ink} />
    </G>
  );
}

function Search(paints: Paints) {
  return (
    <>
      <Path strokeWidth={7} d="m80 80 21 21" />
      <Circle cx={53} cy={53} r={35} fill={paints.fur} />
      <SmallPaw x={53} y={53} {...paints} />
    </>
  );
}

function Calendar(paints: Paints) {
  return (
    <>
      <Path
        fill={paints.fur}
        d="M32 26h56q12 0 12 12v52q0 12-12 12H32q-12 0-12-12V38q0-12 12-12Z"
      />
      <Path d="M20 45h80M42 18v15m36-15v15" />
      <SmallPaw x={60} y={73} {...paints} />
    </>
  );
}

function Photos(paints: Paints) {
  const frame = 'M36 22h48q8 0 8 8v62q0 8-8 8H36q-8 0-8-8V30q0-8 8-8Z';
  return (
    <>
      <Path d={frame} stroke={paints.shade} transform="rotate(-14 60 80)" />
      <G transform="rotate(7 60 80)">
        <Path d={frame} fill={paints.fur} />
        <Path d="M44 86h32" />
        <SmallPaw x={60} y={53} {...paints} />
      </G>
    </>
  );
}

const DRAWINGS = {
  dog: Dog,
  cat: Cat,
  pair: DogAndCat,
  paw: Paw,
  search: Search,
  calendar: Calendar,
  photos: Photos,
};
