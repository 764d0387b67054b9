import { stackEnvironment } from './environment';

// Imported first by anything that runs server code against the local stack.
Object.assign(process.env, stackEnvironment);
