import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

const CANVAS = { width: '100%', height: '100%', viewBox: '0 0 200 200', fill: 'none' };
const SHADOW = { fill: '#000000', opacity: 0.13 };

export function ShoeDrawing(): ReactElement {
  return (
    <Svg {...CANVAS}>
      <Circle cx={100} cy={100} r={100} fill="#FBE3D6" />
      <Ellipse cx={100} cy={140} rx={74} ry={5} {...SHADOW} />
      <Path d="M28 120l4-54c14 12 30 10 42-8 16 20 42 36 76 42 16 3 24 10 24 20z" fill="#D9583B" />
      <Path
        d="M88 82l9-8M101 91l8-8M115 98l7-8"
        stroke="#FFFFFF"
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path d="M25 118h151c0 12-8 18-20 18H36c-8 0-11-6-11-18z" fill="#FFFFFF" />
    </Svg>
  );
}

export function HeadphonesDrawing(): ReactElement {
  return (
    <Svg {...CANVAS}>
      <Circle cx={100} cy={100} r={100} fill="#E4E1F2" />
      <Ellipse cx={100} cy={172} rx={50} ry={5} {...SHADOW} />
      <Path d="M50 112V92a50 52 0 0 1 100 0v20" stroke="#37344D" strokeWidth={11} />
      <Rect x={36} y={102} width={28} height={56} rx={14} fill="#37344D" />
      <Rect x={136} y={102} width={28} height={56} rx={14} fill="#37344D" />
      <Rect x={56} y={98} width={16} height={64} rx={8} fill="#6B668F" />
      <Rect x={128} y={98} width={16} height={64} rx={8} fill="#6B668F" />
    </Svg>
  );
}

export function SatchelDrawing(): ReactElement {
  return (
    <Svg {...CANVAS}>
      <Circle cx={100} cy={100} r={100} fill="#F3EAD3" />
      <Ellipse cx={100} cy={160} rx={56} ry={5} {...SHADOW} />
      <Path d="M74 76c0-58 52-58 52 0" stroke="#6D4420" strokeWidth={6} />
      <Path d="M52 68h96l8 80c0 7-4 10-10 10H54c-6 0-10-3-10-10z" fill="#A9682F" />
      <Path d="M52 68h96l3 32c-30 14-72 14-102 0z" fill="#8D5424" />
      <Circle cx={100} cy={108} r={6} fill="#EBCB7A" />
    </Svg>
  );
}
