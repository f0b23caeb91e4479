import type { Provider } from '@nestjs/common';

/** The outside services of a production server. */
export const productionIntegrations: Provider[] = [];
