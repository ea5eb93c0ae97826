export * from './activity';
export * from './checkIn';
export * from './deletion';
export * from './errors';
export * from './generated';
export {generatedApi as api} from './generated';
export * from './profile';
export * from './reviews';
export * from './schedule';
