import { renderLinkPage } from '../../../backend/src/links/renderLinkPage';
import { createFeedClub, createPost } from '../../support/feed';
import { createLadder } from '../../support/ladders';
import { logMatch } from '../../support/matches';
import { createId, createPlayer, createTestContext } from '../../support/server';
import { createTournament } from '../../support/tournaments';

const MARKUP_NAME = '<b>Ana</b> & "Zoë"';
const MEMBERS_ONLY = { status: 'members_only', joinableGroup: null };

function resolveLink(player, type, id) {
  return player.runCommand('resolveLink', { link: { type, id } });
}

async function createInviteOnlyGroup(name) {
  const admin = await createPlayer();
  const groupId = createId();
  await admin.runCommand('createGroup', { groupId, name, sport: null, isListed: false });
  return groupId;
}

async function fetchLinkPage(path) {
  const response = await fetch(`${createTestContext().functionsBaseUrl}/link/${path}`);
  return { status: response.status, html: await response.text() };
}

describe('resolveLink', () => {
  it('offers a non-member the listed group of a ladder', async () => {
    const { sofia, maya, groupId } = await createFeedClub();
    const ladderId = await createLadder(sofia, groupId, [maya]);

    expect(await resolveLink(await createPlayer(), 'ladder', ladderId)).toEqual({
      status: 'members_only',
      joinableGroup: { id: groupId, name: 'Test Club', sport: null, memberCount: 3 },
    });
  });

  it('does not name an invite-only group', async () => {
    const groupId = await createInviteOnlyGroup('Private Club');

    expect(await resolveLink(await createPlayer(), 'group', groupId)).toEqual(MEMBERS_ONLY);
  });

  it('reports a post as available to a member', async () => {
    const { sofia, maya, groupId } = await createFeedClub();
    const postId = await createPost(sofia, groupId);

    expect(await resolveLink(maya, 'post', postId)).toEqual({ status: 'available' });
  });

  it('offers no group to join for a draft tournament', async () => {
    const { sofia, maya, groupId } = await createFeedClub();
    const tournamentId = await createTournament(sofia, groupId, { state: 'draft' });

    expect(await resolveLink(maya, 'tournament', tournamentId)).toEqual(MEMBERS_ONLY);
  });

  it('restricts an unconfirmed friendly match to its players', async () => {
    const { sofia, maya, diego } = await createFeedClub();
    const activityId = await logMatch(maya, diego);

    expect(await resolveLink(sofia, 'match', activityId)).toEqual(MEMBERS_ONLY);
    expect(await resolveLink(diego, 'match', activityId)).toEqual({ status: 'available' });
  });

  it.each(['group', 'ladder', 'tournament', 'match', 'profile', 'session', 'post', 'thread'])(
    'reports a missing %s as deleted',
    async (type) => {
      expect(await resolveLink(await createPlayer(), type, createId())).toEqual({ status: 'deleted' });
    },
  );
});

describe('link page', () => {
  it('opens the target through the app’s scheme', async () => {
    const { html } = await fetchLinkPage('tournament/club-cup');

    expect(html).toContain('<a href="crosscourt://tournament/club-cup">Open in Crosscourt</a>');
  });

  it('shows the typeable code of an invite', async () => {
    const { html } = await fetchLinkPage('invite/k7wm4xpa');

    expect(html).toContain('<code>K7WM-4XPA</code>');
  });

  it('serves the same page for an existing group as for a missing one', async () => {
    const groupId = await createInviteOnlyGroup(MARKUP_NAME);

    const { status, html } = await fetchLinkPage(`group/${groupId}`);

    expect({ status, html: html.replaceAll(groupId, 'missing') }).toEqual(
      await fetchLinkPage('group/missing'),
    );
  });

  it.each(['invite', 'profile'])('does not repeat markup from a path under %s', async (type) => {
    const { status, html } = await fetchLinkPage(`${type}/${encodeURIComponent(MARKUP_NAME)}`);

    expect(status).toBe(404);
    expect(html).toContain('This link doesn’t work');
    expect(html).not.toContain('Ana');
  });

  it('escapes every text that it shows', () => {
    const html = renderLinkPage({
      title: MARKUP_NAME,
      message: MARKUP_NAME,
      appUrl: MARKUP_NAME,
      inviteCode: MARKUP_NAME,
    });

    expect(html).toContain('<h1>&lt;b&gt;Ana&lt;/b&gt; &amp; &quot;Zoë&quot;</h1>');
    expect(html).not.toMatch(/<b>|"Zoë"/);
  });
});
