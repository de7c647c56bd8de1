export * from './bounds.js';
export * from './institutionCodes.js';
export * from './institutionSchema.js';
export * from './noticeSchema.js';
export * from './regions.js';
export * from './topics.js';
