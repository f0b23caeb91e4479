import { screen } from '@testing-library/react-native';
import { FakeBilling } from '../../../dev/fakes/FakeBilling';
import { unavailableBilling } from '../../../src/services/Billing';
import {
  pressButton,
  renderSignedInApp,
  typeInto,
} from '../../support/renderApp';
import { createPage } from '../../support/testBackend';
import { TEST_WORKSPACE } from '../../support/testData';

const WORKSPACE_PATH = `/workspaces/${TEST_WORKSPACE.id}`;

async function renderWorkspaceTab(options?) {
  const result = await renderSignedInApp(options);
  await pressButton('Workspace', 'tab');
  return result;
}

async function renderPlanScreen(billing, routes = {}) {
  const result = await renderWorkspaceTab({
    services: { billing },
    routes: { [`GET ${WORKSPACE_PATH}/usage`]: { itemCount: 21 }, ...routes },
  });
  await pressButton(/Plan & members/);
  await screen.findByText('21 of 25 items');
  return result;
}

const listRoutes = backend => backend.requests.map(request => request.route);

describe('the Workspace tab', () => {
  it('shows a member no admin rows', async () => {
    await renderWorkspaceTab({
      routes: {
        'GET /workspaces': createPage([{ ...TEST_WORKSPACE, role: 'member' }]),
      },
    });

    await screen.findByText('Free plan');

    expect(screen.queryByText('Plan & members')).toBeNull();
  });

  it('deletes no workspace until its name is typed', async () => {
    const { backend } = await renderWorkspaceTab();
    await pressButton('Workspace options');
    await pressButton('Delete workspace', 'menuitem');

    await typeInto('Type the workspace’s name to confirm', 'Op');
    await pressButton('Delete workspace');

    await screen.findByText('Type “Ops” to confirm.');
    expect(listRoutes(backend)).not.toContain(`DELETE ${WORKSPACE_PATH}`);
  });

  it('tells an owner to hand over before deleting the account', async () => {
    await renderWorkspaceTab();
    await pressButton(/Maya Chen/);

    await pressButton('Delete account');

    expect(await screen.findByText(/You own Ops/)).toBeOnTheScreen();
  });
});

describe('Plan & members', () => {
  it.each(['decline', 'timeout'])(
    'keeps the plan after a purchase ends in %s',
    async outcome => {
      const { backend } = await renderPlanScreen(new FakeBilling({ outcome }));
      await pressButton('Upgrade');

      await pressButton('Upgrade to Pro');

      await screen.findByText(
        'The purchase didn’t go through. Your plan hasn’t changed.',
      );
      expect(listRoutes(backend)).not.toContain(
        `POST ${WORKSPACE_PATH}/receipts`,
      );
    },
  );

  it('sends the receipt of a restored purchase', async () => {
    const billing = new FakeBilling({ plan: 'team' });
    const { backend } = await renderPlanScreen(billing, {
      [`POST ${WORKSPACE_PATH}/receipts`]: { ...TEST_WORKSPACE, plan: 'team' },
    });

    await pressButton('Restore purchase');

    await screen.findByText('Ops is on the Team plan.');
    expect(backend.requests).toContainEqual(
      expect.objectContaining({ body: { receipt: await billing.restore() } }),
    );
  });

  it('names the operator where no store sells plans', async () => {
    await renderPlanScreen(unavailableBilling);

    await pressButton('Upgrade');

    expect(
      await screen.findByText(
        /Plans are set by whoever runs your Sheaf server/,
      ),
    ).toBeOnTheScreen();
  });
});
