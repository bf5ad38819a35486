import { compareByName } from '@/domain/names';

import { applyBudgetChange } from './budgets';
import { CAMPAIGNS, deleteRecords, saveRecord } from './tables';

// A campaign takes its kind and color from its channel.
const SELECT_CAMPAIGNS = `
  SELECT ${CAMPAIGNS.selectList}, channels.name AS channelName, channels.kind, channels.color
  FROM campaigns JOIN channels ON channels.id = campaigns.channel_id`;

export const campaignQueries = {
  /** Returns the campaigns in scope, which is null for all of them, ordered by name. */
  async listCampaigns(connection, { scope } = {}) {
    const campaigns = await connection.selectAll(
      `${SELECT_CAMPAIGNS} WHERE :targetId IS NULL OR :targetId IN (campaigns.id, channels.id)`,
      { targetId: scope?.targetId ?? null },
    );
    return campaigns.sort(compareByName);
  },

  getCampaign(connection, id) {
    return connection.selectFirst(`${SELECT_CAMPAIGNS} WHERE campaigns.id = :id`, { id });
  },
};

export const campaignCommands = {
  /** Returns the campaign's id. budgetChange is described at applyBudgetChange. */
  async saveCampaign(connection, campaign, budgetChange) {
    const id = await saveRecord(connection, CAMPAIGNS, campaign);
    await applyBudgetChange(connection, { targetType: 'campaign', targetId: id }, budgetChange);
    return id;
  },

  /** Foreign keys cascade to entries, budgets, allocations, scenarios and dismissals. */
  deleteCampaign(connection, id) {
    return deleteRecords(connection, CAMPAIGNS, [id]);
  },
};
