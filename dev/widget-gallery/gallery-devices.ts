import { type WidgetContent } from "@/domain/widget-content";
import { createAndroidLayout, getAndroidMargin } from "@/features/widgets/android/android-layout";
import { createIosLayouts, type SupportedFamily } from "@/features/widgets/ios/widget-timeline";
import { type Size, type WidgetLayout } from "@/features/widgets/layout/widget-nodes";

/** One widget's outer size, and the layout that its platform gives it. */
export interface GalleryWidget extends Size {
  /** On the home screen. Defaults to the margin of iOS. */
  readonly margin?: number;
  readonly createLayout: (content: WidgetContent) => WidgetLayout;
}

interface GalleryDevice {
  readonly name: string;
  /** The height of a line of text, as a multiple of its font size. */
  readonly lineHeightRatio: number;
  readonly widgets: readonly GalleryWidget[];
}

/** Of San Francisco. */
const IOS_LINE_HEIGHT_RATIO = 1.2;

/** Of Inter in a `TextView`, which pads a line to the font's bounding box. */
const ANDROID_LINE_HEIGHT_RATIO = 1.44;

function createIosWidget(family: SupportedFamily, width: number, height: number): GalleryWidget {
  return { width, height, createLayout: (content) => createIosLayouts(content)[family] };
}

function createAndroidWidget(width: number, height: number): GalleryWidget {
  const size = { width, height };
  return {
    ...size,
    margin: getAndroidMargin(size),
    createLayout: (content) => createAndroidLayout(content, size),
  };
}

export const GALLERY_DEVICES: readonly GalleryDevice[] = [
  {
    name: "iPhone, 390 × 844",
    lineHeightRatio: IOS_LINE_HEIGHT_RATIO,
    widgets: [
      createIosWidget("accessoryInline", 234, 26),
      createIosWidget("accessoryRectangular", 160, 72),
      createIosWidget("accessoryCircular", 72, 72),
      createIosWidget("systemSmall", 158, 158),
      createIosWidget("systemMedium", 338, 158),
      createIosWidget("systemLarge", 338, 354),
    ],
  },
  {
    name: "iPhone, 375 × 667",
    lineHeightRatio: IOS_LINE_HEIGHT_RATIO,
    widgets: [
      createIosWidget("accessoryInline", 225, 26),
      createIosWidget("accessoryRectangular", 153, 68),
      createIosWidget("accessoryCircular", 68, 68),
      createIosWidget("systemSmall", 148, 148),
      createIosWidget("systemMedium", 321, 148),
      createIosWidget("systemLarge", 321, 324),
    ],
  },
  {
    name: "Android, up to 4 × 2 cells",
    lineHeightRatio: ANDROID_LINE_HEIGHT_RATIO,
    widgets: [
      createAndroidWidget(110, 110),
      createAndroidWidget(170, 170),
      createAndroidWidget(130, 220),
      createAndroidWidget(203, 220),
      createAndroidWidget(276, 110),
      createAndroidWidget(276, 220),
    ],
  },
  {
    name: "Android, full width",
    lineHeightRatio: ANDROID_LINE_HEIGHT_RATIO,
    widgets: [createAndroidWidget(349, 220), createAndroidWidget(349, 456)],
  },
];
