import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Permission } from '../lib/routines/reminders';
import { useForeground } from './useForeground';
import { useLogChanged } from './useLog';
import { useServices } from './useServices';

const PERMISSION_KEY = ['reminderPermission'];

type ReminderPermission = {
  /** Undefined while it is being read or asked for. */
  permission: Permission | undefined;
  /** Shows the system's prompt, unless it has been answered. Only a caregiver's tap calls this. */
  ask: () => void;
};

export function useReminderPermission(): ReminderPermission {
  const { reminders } = useServices();
  const queryClient = useQueryClient();
  const logChanged = useLogChanged();
  const query = useQuery({ queryKey: PERMISSION_KEY, queryFn: () => reminders.getPermission() });
  const request = useMutation({
    mutationFn: async () => {
      const current = await reminders.getPermission();
      return current === 'notAsked' ? reminders.requestPermission() : current;
    },
    onSuccess: (permission) => {
      queryClient.setQueryData(PERMISSION_KEY, permission);
      logChanged({ affectsReminders: true });
    },
  });
  useForeground(() => void query.refetch());

  return { permission: request.isPending ? undefined : query.data, ask: () => request.mutate() };
}
