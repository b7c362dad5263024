import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackgroundProps,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import {
  useCallback,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from "react";
import {
  BackHandler,
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII } from "@/config/design-tokens";
import { Column } from "@/shared/components/stack";
import { useColor } from "@/shared/theme/use-color";

import { registerOpenSheet, useSheetStatus } from "./open-sheets";
import { SheetBody, type SheetBodyProps } from "./sheet-body";

/** Height left above the tallest sheet, so that a toast does not cover its header. */
const TOAST_CLEARANCE = 66;

/** Past this distance a vertical drag moves the sheet and a horizontal one goes to its content. */
const DRAG_THRESHOLD: [number, number] = [-8, 8];

/** A closing sheet absorbs touches, and the default spring runs long after it is out of view. */
const SHEET_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

/** The library's own background and handle are screen reader stops that do nothing. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} />;
}

function SheetHandle(): ReactElement {
  return (
    <Column
      alignSelf="center"
      width={40}
      height={5}
      marginVertical={10}
      borderRadius="$pill"
      backgroundColor="$border"
    />
  );
}

function SheetBackdrop({
  onPress,
  ...backdropProps
}: BottomSheetBackdropProps & { readonly onPress: () => void }): ReactElement {
  const backgroundColor = useColor("backdrop");
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[backdropProps.style, { backgroundColor }]}
      // Every built-in behavior moves the sheet, which is for `onClose` to decide.
      pressBehavior="none"
    >
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onPress} />
    </BottomSheetBackdrop>
  );
}

interface SheetLayerProps extends PropsWithChildren {
  readonly sheetId: string;
  readonly onClosedTouch: () => void;
}

/**
 * Hides all but the topmost sheet from screen readers. Absorbs touches while a sheet animates
 * out, when a tap would repeat its action and a drag would reopen it without an owner.
 */
function SheetLayer({ sheetId, onClosedTouch, children }: SheetLayerProps): ReactElement {
  const status = useSheetStatus(sheetId);
  return (
    <View
      collapsable={false}
      aria-hidden={status !== "topmost"}
      onTouchStart={status === "closed" ? onClosedTouch : undefined}
      style={[StyleSheet.absoluteFill, status === "closed" ? styles.closedLayer : styles.openLayer]}
    >
      {children}
    </View>
  );
}

interface SheetProps extends SheetBodyProps {
  /** Turns off drag-to-close, for when `onClose` may ask first and keep the sheet open. */
  readonly isDragLocked?: boolean;
}

/**
 * A bottom sheet that is open for as long as it is mounted. Its content is drawn above the
 * navigator, so it sees the app's providers but not those between the screen and the sheet.
 * New props reach the content one commit late, so bind text inputs with `FormTextField`.
 */
export function Sheet(props: SheetProps): ReactElement {
  const { onClose, isDragLocked } = props;
  const sheetId = useId();
  const modalRef = useRef<BottomSheetModal>(null);
  const onCloseRef = useRef<(() => void) | null>(null);
  const dismissRef = useRef<() => void>(undefined);
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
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
      // A drag that is already under way cancels the animation, so the next touch restarts it.
      dismissRef.current = modal?.dismiss;
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, []);

  useLayoutEffect(() => registerOpenSheet(sheetId), [sheetId]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onCloseRef.current?.();
      return true;
    });
    return () => subscription.remove();
  }, []);

  const renderLayer = useCallback(
    (layerProps: PropsWithChildren) => (
      <SheetLayer {...layerProps} sheetId={sheetId} onClosedTouch={() => dismissRef.current?.()} />
    ),
    [sheetId],
  );

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <SheetBackdrop {...backdropProps} onPress={() => onCloseRef.current?.()} />
    ),
    [],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={top + 8}
      maxDynamicContentSize={height - top - TOAST_CLEARANCE}
      activeOffsetY={DRAG_THRESHOLD}
      failOffsetX={DRAG_THRESHOLD}
      enablePanDownToClose={!isDragLocked}
      keyboardBlurBehavior="restore"
      containerComponent={renderLayer}
      backdropComponent={renderBackdrop}
      backgroundStyle={[styles.background, { backgroundColor, borderColor }]}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      animationConfigs={SHEET_TIMING}
      onDismiss={() => onCloseRef.current?.()}
    >
      <SheetBody {...props} />
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  openLayer: { pointerEvents: "box-none" },
  closedLayer: { pointerEvents: "box-only" },
  background: { borderWidth: 1, marginHorizontal: -1, borderRadius: RADII.sheet },
});
