import { styled, View } from "@tamagui/core";

export const Column = styled(View, { minWidth: 0, minHeight: 0 });

export const Row = styled(Column, { flexDirection: "row", alignItems: "center" });

/** A flat, bordered panel. */
export const Surface = styled(Column, {
  backgroundColor: "$surface",
  borderColor: "$border",
  borderRadius: "$panel",
  borderWidth: 1,
  overflow: "hidden",
});

export const Divider = styled(View, { height: 1, backgroundColor: "$border" });
