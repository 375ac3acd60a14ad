export * from './HelpTopic';
