export * from './AnswersCard';
export * from './evidence-file';
export * from './EvidenceGrid';
export * from './EvidenceThumb';
export * from './EvidenceViewer';
export * from './FullScreen';
