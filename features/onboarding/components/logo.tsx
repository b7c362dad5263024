import { type ReactElement } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { useColor } from "@/shared/theme/use-color";

/** The app's name beside the mark of assets/icon.svg, in two colours. */
export function Logo(): ReactElement {
  const tileColor = useColor("primary");
  const markColor = useColor("onPrimary");
  return (
    <Row gap={10}>
      <Svg aria-hidden width={36} height={36} viewBox="82 86 880 880">
        <Rect x={82} y={86} width={880} height={880} rx={250} fill={tileColor} />
        <G fill={markColor} stroke={markColor} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M384 340H540a220 220 0 0 1 0 440H340" fill="none" strokeWidth={108} />
          <Path d="M244 340 384 220V460Z" strokeWidth={44} />
          <Circle cx={540} cy={560} r={126} stroke="none" />
          <Path
            d="M577 520c-7-12-20-18-37-18-22 0-37 11-37 28 0 40 77 19 77 59 0 18-17 29-40 29-18 0-32-7-39-20M540 480v22M540 618v22"
            fill="none"
            stroke={tileColor}
            strokeWidth={24}
          />
        </G>
      </Svg>
      <Text variant="heading">Earnback</Text>
    </Row>
  );
}
