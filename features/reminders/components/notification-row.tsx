import { type ReactElement } from "react";
import { View } from "react-native";

import { formatDate, formatShortDate, type LocalDate } from "@/domain/dates";
import { type ReminderNotification } from "@/domain/reminder-notifications";
import { ListRow } from "@/shared/components/list";
import { Column } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

interface NotificationRowProps {
  readonly notification: ReminderNotification;
  readonly today: LocalDate;
}

export function NotificationRow({ notification, today }: NotificationRowProps): ReactElement {
  const { fireOn, title, body } = notification;
  const dateTile = (
    <Column
      alignSelf="flex-start"
      alignItems="center"
      minWidth={46}
      marginVertical={2}
      padding={5}
      borderRadius="$tile"
      backgroundColor="$primaryTint"
    >
      <Text variant="overline" fontSize={11} lineHeight={14} color="primary">
        {formatDate(fireOn, "MMM")}
      </Text>
      <Text variant="heading" fontSize={18}>
        {formatDate(fireOn, "d")}
      </Text>
    </Column>
  );
  return (
    <View accessible aria-label={`${formatShortDate(fireOn, today)}: ${title}. ${body}`}>
      <ListRow leading={dateTile} title={title} subtitle={body} />
    </View>
  );
}
