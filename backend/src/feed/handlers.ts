import { createComment, deleteComment } from './comments';
import { createPost, deletePost, setPostPinned, setPostReaction } from './posts';

export const feedHandlers = {
  createPost,
  deletePost,
  setPostPinned,
  setPostReaction,
  createComment,
  deleteComment,
};
