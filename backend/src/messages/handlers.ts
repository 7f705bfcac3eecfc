import { answerProposal } from './answerProposal';
import { deleteMessage } from './deleteMessage';
import { markThreadRead } from './markThreadRead';
import { proposeMatch } from './proposeMatch';
import { sendMessage } from './sendMessage';

export const messageHandlers = { answerProposal, deleteMessage, markThreadRead, proposeMatch, sendMessage };
