import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from './createFunctions';
import { createServerContext } from './ServerContext';

export = createFunctions({ context: createServerContext(initializeApp()) });
