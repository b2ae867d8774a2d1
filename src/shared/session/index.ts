export { useAccountMutation, useAccountQuery, useUpdateAccountMutation } from './accountQueries';
export { SessionProvider, useSession } from './SessionProvider';
