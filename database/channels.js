import { compareByName, getNameKey } from '@/domain/names';

import { applyBudgetChange } from './budgets';
import { CHANNELS, deleteRecords, saveRecord, selectRecord } from './tables';

export const channelQueries = {
  /** Returns every channel, ordered by name. */
  async listChannels(connection) {
    const channels = await connection.selectAll(`SELECT ${CHANNELS.selectList} FROM channels`);
    return channels.sort(compareByName);
  },

  getChannel(connection, id) {
    return selectRecord(connection, CHANNELS, id);
  },
};

export const channelCommands = {
  /** Returns the channel's id. budgetChange is described at applyBudgetChange. */
  async saveChannel(connection, channel, budgetChange) {
    const nameKey = getNameKey(channel.name);
    const id = await saveRecord(connection, CHANNELS, { ...channel, nameKey });
    await applyBudgetChange(connection, { targetType: 'channel', targetId: id }, budgetChange);
    return id;
  },

  /** Deletes a channel. Fails on the foreign key while the channel has campaigns. */
  deleteChannel(connection, id) {
    return deleteRecords(connection, CHANNELS, [id]);
  },

  async deleteChannelWithCampaigns(connection, id) {
    await connection.execute('DELETE FROM campaigns WHERE channel_id = :id', { id });
    await deleteRecords(connection, CHANNELS, [id]);
  },

  async reassignCampaignsAndDeleteChannel(connection, id, destinationChannelId) {
    await connection.execute(
      `UPDATE campaigns SET channel_id = :destinationChannelId, updated_at = :timestamp
       WHERE channel_id = :id`,
      { id, destinationChannelId, timestamp: connection.createTimestamp() },
    );
    await deleteRecords(connection, CHANNELS, [id]);
  },
};
