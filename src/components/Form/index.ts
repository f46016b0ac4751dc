export * from './fields';
export {useZodForm} from './useZodForm';
