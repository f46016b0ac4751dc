import type {AuditAction} from '@chalkmark/contract';
import type {RuleSet} from '@chalkmark/scoring';

export interface AuditTerms {
  /** The actor of an entry that the server wrote by itself. */
  automatic: string;
  /** The outcome of a routine that is neither zero nor did not start. */
  judged: string;
  actions: Record<AuditAction, string>;
  rules: {[Rule in keyof RuleSet]: Record<RuleSet[Rule], string>};
}
