import { createConfig } from './support/createConfig';

export default { ...createConfig('screenshots', '--demo'), timeout: 240_000 };
