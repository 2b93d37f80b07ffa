import {
  deskConfirmationSchema,
  identityCodeSchema,
  identitySchema,
  officeConfirmationSchema,
  withdrawalSchema,
} from '@govproc/core/identity';
import { z } from 'zod';
import { ACCOUNT } from '../access';
import { agencyOf } from '../agencies';
import { idParams, listOf, pageQuery, type Api, type Context } from '../platform';
import { confirmAtDesk, issueDeskCode } from './desk';
import { getIdentity } from './find-confirmations';
import { holderOf } from './holder';
import {
  getConfirmation,
  listConfirmations,
  presentToOffice,
  withdrawConfirmation,
} from './office-identities';

export function routes(api: Api, ctx: Context): void {
  const response = { 200: officeConfirmationSchema };

  api.get(
    '/users/me/identity',
    {
      config: ACCOUNT,
      schema: {
        summary: 'See whether this agency has confirmed who I am',
        response: { 200: identitySchema },
      },
    },
    (request) => getIdentity(ctx, holderOf(request)),
  );

  api.post(
    '/users/me/identity-code',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Get a code to show at this agency’s desk',
        response: { 200: identityCodeSchema },
      },
    },
    (request) => issueDeskCode(ctx, holderOf(request)),
  );

  api.post(
    '/office/identities',
    {
      schema: {
        summary: 'Confirm a person by their code, with the name and number on their document',
        body: deskConfirmationSchema,
        response,
      },
    },
    async (request) => {
      const desk = { agencyId: agencyOf(request).id, keyId: request.keyId };
      return presentToOffice(ctx, await confirmAtDesk(ctx, desk, request.body));
    },
  );

  api.get(
    '/office/identities',
    {
      schema: {
        summary: 'List confirmations, the latest first',
        querystring: pageQuery.extend({ nationalId: z.string().max(40).optional() }),
        response: { 200: listOf(officeConfirmationSchema) },
      },
    },
    (request) => listConfirmations(ctx, agencyOf(request).id, request.query),
  );

  api.get(
    '/office/identities/:id',
    { schema: { summary: 'Get a confirmation', params: idParams, response } },
    (request) => getConfirmation(ctx, agencyOf(request).id, request.params.id),
  );

  api.post(
    '/office/identities/:id/withdraw',
    {
      schema: {
        summary: 'Withdraw a confirmation, with a reason that the citizen reads',
        params: idParams,
        body: withdrawalSchema,
        response,
      },
    },
    (request) =>
      withdrawConfirmation(ctx, agencyOf(request).id, request.params.id, request.body.reason),
  );
}
