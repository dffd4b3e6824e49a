/**
 * Who sees what, as SQL conditions. Every query that needs one of these rules is built from them.
 * `item` is the alias of a row of `items`; aliases that start with `s_` belong to this file.
 */
import { sql, type SQL } from "drizzle-orm";

/** Pairs of a viewer and a list that they may open: their own, their children's, and those in their groups. */
const sightlines = (only: (viewer: SQL, owner: SQL) => SQL): SQL => sql`
  select s_mine.person_id as viewer_id, s_theirs.person_id as owner_id
  from memberships s_mine join memberships s_theirs on s_theirs.group_id = s_mine.group_id
  where s_mine.role <> 'child' and ${only(sql`s_mine.person_id`, sql`s_theirs.person_id`)}
  union all
  select s_link.user_id, s_link.child_id from child_parents s_link
  where ${only(sql`s_link.user_id`, sql`s_link.child_id`)}
  union all
  select s_self.id, s_self.id from users s_self where ${only(sql`s_self.id`, sql`s_self.id`)}`;

export const seesList = (viewer: SQL, owner: SQL): SQL =>
  sql`exists (${sightlines((who, whose) => sql`${who} = ${viewer} and ${whose} = ${owner}`)})`;

/** A table of `viewer_id`. */
export const viewersOf = (owner: SQL): SQL =>
  sql`(select distinct viewer_id from (${sightlines((_, whose) => sql`${whose} = ${owner}`)}) s_lines)`;

/** A table of `owner_id`. */
export const listsOpenTo = (viewer: SQL): SQL =>
  sql`(select distinct owner_id from (${sightlines((who) => sql`${who} = ${viewer}`)}) s_lines)`;

export const isInGroup = (person: SQL, group: SQL): SQL =>
  sql`exists (select from memberships s_in where s_in.group_id = ${group} and s_in.person_id = ${person})`;

/** An array of the groups that both are in, in the order in which the viewer joined them. */
export const sharedGroups = (viewer: SQL, owner: SQL): SQL => sql`array(
  select s_mine.group_id from memberships s_mine join memberships s_theirs on s_theirs.group_id = s_mine.group_id
  where s_mine.person_id = ${viewer} and s_theirs.person_id = ${owner} order by s_mine.seq)`;

export const isParentOf = (viewer: SQL, owner: SQL): SQL =>
  sql`exists (select from child_parents s_parent where s_parent.child_id = ${owner} and s_parent.user_id = ${viewer})`;

/** Here and below, a query that has settled `isParent` already passes its answer, and saves the lookups. */
export const managesList = (viewer: SQL, owner: SQL, isParent: SQL = isParentOf(viewer, owner)): SQL =>
  sql`(${viewer} = ${owner} or ${isParent})`;

/** The groups that a limited wish was chosen for and that the viewer is in. */
const chosenGroups = (viewer: SQL, item: SQL): SQL => sql`
  select s_chosen.group_id from item_groups s_chosen
  join memberships s_reader on s_reader.group_id = s_chosen.group_id and s_reader.person_id = ${viewer}
  where s_chosen.item_id = ${item}.id`;

/** A wish's `groupIds`, for its owner or a parent. */
export const audienceOf = (viewer: SQL, item: SQL): SQL =>
  sql`case when ${item}.limited then array(${chosenGroups(viewer, item)} order by s_reader.seq) end`;

/** For one of the owner's groups. */
export const showsInGroup = (group: SQL, item: SQL): SQL => sql`(not ${item}.limited or exists (
  select from item_groups s_shown where s_shown.item_id = ${item}.id and s_shown.group_id = ${group}))`;

/** For someone who sees the item's list: an idea shows to all but the owner, a wish to its audience. */
export const showsTo = (viewer: SQL, item: SQL, isParent?: SQL): SQL => sql`case
  when ${item}.is_idea then ${item}.owner_id <> ${viewer}
  when ${item}.limited then ${managesList(viewer, sql`${item}.owner_id`, isParent)} or exists (${chosenGroups(viewer, item)})
  else true end`;

export const seesItem = (viewer: SQL, item: SQL): SQL =>
  sql`(${showsTo(viewer, item)} and ${seesList(viewer, sql`${item}.owner_id`)})`;

export const isOpenWish = (item: SQL): SQL => sql`(not ${item}.is_idea and ${item}.received_at is null)`;

/** For someone who sees the list: the wishes that they find on it, and that count. */
export const isListedFor = (viewer: SQL, item: SQL): SQL =>
  sql`(${isOpenWish(item)} and ${showsTo(viewer, item)})`;

/** Once received, an item is of concern only to those who manage its list and to its claimer. */
const stillConcerns = (viewer: SQL, item: SQL): SQL => sql`case
  when ${item}.received_at is null then true
  when ${managesList(viewer, sql`${item}.owner_id`)} then true
  else exists (select from claims s_held where s_held.item_id = ${item}.id and s_held.claimer_id = ${viewer}) end`;

/** Whether the item exists at all, as far as the viewer can tell. */
export const knowsItem = (viewer: SQL, item: SQL): SQL =>
  sql`(${seesItem(viewer, item)} and ${stillConcerns(viewer, item)})`;

/** A table of `viewer_id`: everyone who knows the item. */
export const watchersOf = (item: SQL): SQL => sql`(
  select s_viewer.viewer_id from ${viewersOf(sql`${item}.owner_id`)} s_viewer
  where ${showsTo(sql`s_viewer.viewer_id`, item)} and ${stillConcerns(sql`s_viewer.viewer_id`, item)})`;

/** Of a table of items, one from each lot that has the same watchers. A large group then costs once a list. */
export const onePerAudience = (items: SQL): SQL => sql`(
  select distinct on (owner_id, is_idea,
    case when limited then array(select group_id from item_groups where item_id = s_lot.id order by group_id) end,
    case when received_at is not null then array(select claimer_id from claims where item_id = s_lot.id) end
  ) * from (select * from ${items}) s_lot)`;

/** An array of those who may learn of a claim on the item: its watchers without its owner. */
export const giversOf = (item: SQL): SQL =>
  sql`array(select s_giver.viewer_id from ${watchersOf(item)} s_giver where s_giver.viewer_id <> ${item}.owner_id)`;

/** For a giver who sees the claim. */
export const seesClaimer = (
  viewer: SQL,
  claim: SQL,
  isParent: SQL = isParentOf(viewer, sql`${claim}.owner_id`),
): SQL => sql`(not ${claim}.anonymous or ${claim}.claimer_id = ${viewer} or ${isParent})`;

/** An idea is its author's until someone claims it, and then its claimer's. Parents may always edit. */
export const editsItem = (
  viewer: SQL,
  item: SQL,
  isParent: SQL = isParentOf(viewer, sql`${item}.owner_id`),
): SQL => sql`(
  ${isParent} or ${viewer} is not distinct from case when not ${item}.is_idea then ${item}.owner_id else coalesce(
    (select s_held.claimer_id from claims s_held where s_held.item_id = ${item}.id), ${item}.author_id) end)`;
