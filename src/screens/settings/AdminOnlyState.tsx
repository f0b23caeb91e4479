import { EmptyState } from '../../components/EmptyState';

/** What a member sees after a link to an admin screen. `task` completes "Ask the owner or an admin to …". */
export function AdminOnlyState({ task }: { task: string }) {
  return (
    <EmptyState
      icon="lock-closed-outline"
      title="Only for admins"
      message={`Ask the owner or an admin to ${task}.`}
    />
  );
}
