import type { Provider } from '@nestjs/common';

/** The outside services of development and tests. */
export const fakeIntegrations: Provider[] = [];
