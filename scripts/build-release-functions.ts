import { buildFunctions } from './buildFunctions';

void buildFunctions('functions/src/index.ts', 'functions/lib/index.js');
