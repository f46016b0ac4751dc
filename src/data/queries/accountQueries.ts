import type {
  ColleagueList,
  Identity,
  OwnedCompetition,
} from '@chalkmark/contract';
import type {UseQueryOptions} from '@tanstack/react-query';
import type {Repositories} from 'repositories/createRepositories';

/** The stored identity dates from the sign-in. This query sees a licence that was renewed since. */
export function createIdentityQuery(
  repositories: Repositories,
): UseQueryOptions<Identity> {
  return {
    queryKey: ['account', 'identity'],
    queryFn: ({signal}) => repositories.auth.getIdentity({signal}),
  };
}

export function createColleaguesQuery(
  repositories: Repositories,
): UseQueryOptions<ColleagueList> {
  return {
    queryKey: ['account', 'colleagues'],
    queryFn: ({signal}) => repositories.accounts.listColleagues({signal}),
  };
}

export function createDeletionPreviewQuery(
  repositories: Repositories,
): UseQueryOptions<OwnedCompetition[]> {
  return {
    queryKey: ['account', 'deletionPreview'],
    queryFn: ({signal}) =>
      repositories.deletion.previewAccountDeletion({signal}),
    // A deletion must never be confirmed against a cached list.
    gcTime: 0,
  };
}
