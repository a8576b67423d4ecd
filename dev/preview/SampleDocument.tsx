import type { ReactElement } from 'react'
import Svg, { G, Line, Rect, Text } from 'react-native-svg'
import { FONT_FAMILIES } from '@/theme/typography'

/** Draws a sheet of paper on a desk, as the camera would see it. */
export function SampleDocument({ lines }: { lines: string[] }): ReactElement {
  const [title, ...bodyLines] = lines
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 400 400">
      <Rect x={-2000} y={-2000} width={4400} height={4400} fill="#3B3F4A" />
      <G transform="rotate(-2 200 200)">
        <Rect x={65} y={30} width={270} height={340} rx={3} fill="#FAF9F5" />
        <Text x={90} y={78} fontFamily={FONT_FAMILIES.bold} fontSize={18}>
          {title}
        </Text>
        <Line x1={90} y1={94} x2={310} y2={94} stroke="#9AA0AE" />
        {bodyLines.map((line, index) => (
          <Text
            key={line}
            x={90}
            y={130 + index * 34}
            fontFamily={FONT_FAMILIES.regular}
            fontSize={14}
          >
            {line}
          </Text>
        ))}
      </G>
    </Svg>
  )
}
