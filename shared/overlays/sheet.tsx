import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import {
  createContext,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { BackHandler, Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER, RADII } from "@/config/design-tokens";
import { IconButton } from "@/shared/components/button";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { useColor } from "@/shared/theme/use-color";

import { registerOpenSheet } from "./open-sheets";

/** True inside a sheet, where text inputs must report their focus to it. */
export const IsInSheetContext = createContext(false);

interface SheetProps {
  readonly title: string;
  readonly subtitle?: string;
  /** Shown before the title. */
  readonly leading?: ReactNode;
  /** One action, fixed under the scrolling body. */
  readonly footer?: ReactNode;
  /** Turns off drag-to-close, for when `onClose` may ask first and keep the sheet open. */
  readonly isDragLocked?: boolean;
  /** Called on a drag, the backdrop, the Close button and Android's back button. */
  readonly onClose: () => void;
  readonly children: ReactNode;
}

function SheetHeader({
  title,
  subtitle,
  leading,
  onClose,
}: Omit<SheetProps, "children">): ReactElement {
  return (
    <Row gap={12}>
      {leading}
      <Column flex={1}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
      </Column>
      <IconButton icon="close" label={`Close ${title}`} onPress={onClose} />
    </Row>
  );
}

function SheetBody({ footer, children, ...header }: SheetProps): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, GUTTER);
  const backgroundColor = useColor("background");
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <IsInSheetContext value>
      <View
        role="dialog"
        aria-modal
        aria-label={header.title}
        onAccessibilityEscape={header.onClose}
        style={{ flex: 1 }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Column
            gap={12}
            paddingHorizontal="$gutter"
            paddingBottom={(footer ? footerHeight : paddingBottom) + 4}
          >
            <SheetHeader {...header} />
            {children}
          </Column>
        </BottomSheetScrollView>
        {footer && (
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={{
              position: "absolute",
              left: 0,
              right: 0,
              bottom: 0,
              paddingHorizontal: GUTTER,
              paddingTop: 10,
              paddingBottom,
              backgroundColor,
            }}
          >
            {footer}
          </View>
        )}
      </View>
    </IsInSheetContext>
  );
}

/**
 * A bottom sheet that is open for as long as it is mounted. Its content is drawn above the
 * navigator, so it sees the app's providers but not those between the screen and the sheet.
 */
export function Sheet(props: SheetProps): ReactElement {
  const { onClose, isDragLocked } = props;
  const modalRef = useRef<BottomSheetModal>(null);
  const onCloseRef = useRef<(() => void) | null>(null);
  const { top } = useSafeAreaInsets();
  const backgroundColor = useColor("background");
  const borderColor = useColor("border");

  useLayoutEffect(() => {
    onCloseRef.current = onClose;
  });

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      // The closing animation outlives this component and must not call onClose at its end.
      onCloseRef.current = null;
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, []);

  useEffect(() => registerOpenSheet(), []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onCloseRef.current?.();
      return true;
    });
    return () => subscription.remove();
  }, []);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
        pressBehavior={0}
        onPress={() => onCloseRef.current?.()}
      />
    ),
    [],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={top + 8}
      enablePanDownToClose={!isDragLocked}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundStyle={{
        backgroundColor,
        borderColor,
        borderWidth: 1,
        marginHorizontal: -1,
        borderRadius: RADII.sheet,
      }}
      handleIndicatorStyle={{ width: 40, height: 5, backgroundColor: borderColor }}
      onDismiss={() => onCloseRef.current?.()}
    >
      <SheetBody {...props} />
    </BottomSheetModal>
  );
}
