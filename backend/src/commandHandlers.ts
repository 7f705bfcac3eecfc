import type { CommandInput, CommandName, CommandOutput } from '@crosscourt/domain';

import { accountHandlers } from './account/handlers';
import { activityHandlers } from './activities/handlers';
import { contactHandlers } from './contacts/handlers';
import type { CommandContext } from './core/context';
import { feedHandlers } from './feed/handlers';
import { groupHandlers } from './groups/handlers';
import { healthHandlers } from './health/handlers';
import { ladderHandlers } from './ladders/handlers';
import { linkHandlers } from './links/handlers';
import { messageHandlers } from './messages/handlers';
import { moderationHandlers } from './moderation/handlers';
import { openPlayHandlers } from './openPlay/handlers';
import { tournamentHandlers } from './tournaments/handlers';
import { userHandlers } from './users/handlers';

type CommandHandlers = {
  [Name in CommandName]: (context: CommandContext, input: CommandInput<Name>) => Promise<CommandOutput<Name>>;
};

export const COMMAND_HANDLERS: CommandHandlers = {
  ...accountHandlers,
  ...activityHandlers,
  ...contactHandlers,
  ...feedHandlers,
  ...groupHandlers,
  ...healthHandlers,
  ...ladderHandlers,
  ...linkHandlers,
  ...messageHandlers,
  ...moderationHandlers,
  ...openPlayHandlers,
  ...tournamentHandlers,
  ...userHandlers,
};
