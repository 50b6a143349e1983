// Exposes the code that the app runs to external checks, as plain data. The adapters hold no logic of their own.
export * from './adapters/engine';
export * from './adapters/instructions';
export * from './adapters/lessons';
export * from './adapters/storage';
export * from './adapters/written';
