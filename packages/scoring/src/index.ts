export * from './decimal';
export * from './fields';
export * from './limits';
export * from './routineTypes';
export * from './ruleSet';
