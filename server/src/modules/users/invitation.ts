import {z} from 'zod';
import {defineJob} from '../../jobs/job.ts';
import {getCurrentUser} from './directory.ts';

export const sendInvitationJob = defineJob({
  name: 'send_invitation',
  payloadSchema: z.object({userId: z.uuid()}),
  // An import enqueues thousands of these, which must not delay other jobs.
  priority: 10,
  async run(dependencies, {userId}) {
    const {name, email, active, organisation} = await getCurrentUser(dependencies, userId);
    if (!active) {
      return;
    }
    const lastStep =
      organisation.ssoType === 'password' ? 'choose "Set up or reset password"' : 'sign in with your company account';
    await dependencies.mailer.sendMail({
      to: email,
      subject: `Join ${organisation.name} on Portico`,
      text: `Hello ${name},\n\nYou have been added to ${organisation.name} on Portico.\n\nOpen the Portico app, enter ${organisation.domain} and ${lastStep}.\n`,
    });
  },
});
