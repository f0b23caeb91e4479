import { QueryClient } from '@tanstack/react-query';
import { dropRefusedQueries } from '../../src/session/dropRefusedQueries';

it('drops the messages of a workspace that left the list while the device was offline', () => {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  dropRefusedQueries({ queryClient });
  queryClient.setQueryData(
    ['workspaces', 'list'],
    [{ id: 'ops' }, { id: 'sales' }],
  );
  queryClient.setQueryData(['messages', 'general', 'ops'], ['Dock times']);
  queryClient.setQueryData(['messages', 'deals', 'sales'], ['Margins']);

  queryClient.setQueryData(['workspaces', 'list'], [{ id: 'ops' }]);

  expect(queryClient.getQueriesData({ queryKey: ['messages'] })).toEqual([
    [['messages', 'general', 'ops'], ['Dock times']],
  ]);
});
