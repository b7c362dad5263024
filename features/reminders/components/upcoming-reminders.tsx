import { useNavigation } from "@react-navigation/native";
import { type ReactElement } from "react";

import { useServices } from "@/core/services/services";
import { useToday, useWallet } from "@/core/store/hooks";
import { listOpenCards } from "@/domain/held-cards";
import { listNotifications } from "@/domain/reminder-notifications";
import { REMINDER_HOUR } from "@/domain/reminder-plan";
import { Button } from "@/shared/components/button";
import { EmptyState } from "@/shared/components/empty-state";
import { ListGroup, SectionHeader } from "@/shared/components/list";
import { Column, Surface } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { useEnableReminders } from "@/shared/reminders/use-reminder-permission";

import { NotificationRow } from "./notification-row";

const MAX_ROW_COUNT = 5;

function NoReminders(): ReactElement {
  const navigation = useNavigation();
  const wallet = useWallet();
  const enableReminders = useEnableReminders();
  if (!wallet.settings.notificationsGranted) {
    return (
      <EmptyState
        icon="bell-off-outline"
        tone="warning"
        title="Nothing is scheduled"
        description="Allow notifications and Earnback will tell you before a credit expires."
      >
        <Button label="Turn on reminders" onPress={enableReminders} />
      </EmptyState>
    );
  }
  if (listOpenCards(wallet).length === 0) {
    return (
      <EmptyState
        icon="bell-outline"
        title="No reminders yet"
        description="Add a card and Earnback will tell you before its credits expire."
      >
        <Button icon="plus" label="Add a card" onPress={() => navigation.navigate("AddCard")} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="bell-check-outline"
      tone="success"
      title="Nothing coming up"
      description="No reminder is due in the next 12 months. Ignored and automatic credits don’t get one."
    />
  );
}

export function UpcomingReminders(): ReactElement {
  const { clock } = useServices();
  const wallet = useWallet();
  const today = useToday();
  const instant = { now: clock.getNow(), timeZone: clock.getTimeZone() };
  const notifications = listNotifications(wallet, instant, MAX_ROW_COUNT);
  return (
    <Column>
      <SectionHeader title="Coming up">
        {notifications.length > 0 && <Text variant="caption">Around {REMINDER_HOUR}:00 AM</Text>}
      </SectionHeader>
      {notifications.length > 0 ? (
        <ListGroup>
          {notifications.map((notification) => (
            <NotificationRow key={notification.fireOn} notification={notification} today={today} />
          ))}
        </ListGroup>
      ) : (
        <Surface paddingHorizontal="$gutter">
          <NoReminders />
        </Surface>
      )}
    </Column>
  );
}
