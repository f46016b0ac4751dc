export * from './audit';
export * from './dates';
export * from './decimals';
export * from './joinDetails';
export * from './languages';
export * from './logo';
export * from './rules';
export * from './terms';
