import { createConfig } from './support/createConfig';

export default createConfig('flows');
