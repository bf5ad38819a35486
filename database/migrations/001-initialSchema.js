// Released migrations never change, so this file spells out its limits and imports no constant.

const createDateColumn = (name) => `${name} TEXT NOT NULL CHECK (${name} IS date(${name}))`;

const PERIOD_COLUMNS = `
  ${createDateColumn('period_start')},
  ${createDateColumn('period_end')} CHECK (period_end >= period_start)`;

// The generated columns give the polymorphic reference real foreign keys and cascading deletes.
const TARGET_COLUMNS = `
  target_type TEXT NOT NULL CHECK (target_type IN ('channel', 'campaign')),
  target_id TEXT NOT NULL,
  channel_id TEXT AS (CASE target_type WHEN 'channel' THEN target_id END)
    REFERENCES channels ON DELETE CASCADE,
  campaign_id TEXT AS (CASE target_type WHEN 'campaign' THEN target_id END)
    REFERENCES campaigns ON DELETE CASCADE`;

const createBudgetOverlapTrigger = (event) => `
  CREATE TRIGGER budgets_overlap_on_${event} AFTER ${event} ON budgets
  WHEN EXISTS (
    SELECT 1 FROM budgets
    WHERE target_id = NEW.target_id AND id <> NEW.id
      AND period_start <= NEW.period_end AND period_end >= NEW.period_start
  )
  BEGIN SELECT RAISE(ABORT, 'budget period overlaps another budget with the same target_id'); END;`;

export const initialSchema = `
  CREATE TABLE channels (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    name_key TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL CHECK (kind IN ('social', 'search', 'email', 'display', 'other')),
    color TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE campaigns (
    id TEXT PRIMARY KEY,
    channel_id TEXT NOT NULL REFERENCES channels,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    ${createDateColumn('start_date')},
    end_date TEXT CHECK (end_date IS date(end_date) AND end_date >= start_date),
    notes TEXT NOT NULL CHECK (length(notes) <= 500),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX campaigns_by_channel ON campaigns (channel_id, id);

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]'),
    conversion_event TEXT NOT NULL CHECK (conversion_event IN ('sales', 'leads')),
    week_start INTEGER NOT NULL CHECK (week_start BETWEEN 0 AND 6),
    onboarded INTEGER NOT NULL CHECK (onboarded IN (0, 1)),
    last_campaign_id TEXT REFERENCES campaigns ON DELETE SET NULL
  ) STRICT;

  CREATE TABLE spend_entries (
    id TEXT PRIMARY KEY,
    campaign_id TEXT NOT NULL REFERENCES campaigns ON DELETE CASCADE,
    ${createDateColumn('date')},
    category TEXT NOT NULL CHECK (category IN ('media', 'creative', 'agency')),
    amount_cents INTEGER NOT NULL CHECK (amount_cents BETWEEN 1 AND 99999999900),
    note TEXT NOT NULL CHECK (length(note) <= 200),
    batch_id TEXT
  ) STRICT;
  CREATE INDEX spend_entries_by_date ON spend_entries (date, campaign_id, amount_cents, category);
  CREATE INDEX spend_entries_by_campaign
    ON spend_entries (campaign_id, date, amount_cents, category);
  CREATE INDEX spend_entries_by_batch ON spend_entries (batch_id) WHERE batch_id IS NOT NULL;

  CREATE TABLE result_entries (
    id TEXT PRIMARY KEY,
    campaign_id TEXT NOT NULL REFERENCES campaigns ON DELETE CASCADE,
    ${createDateColumn('date')},
    type TEXT NOT NULL CHECK (type IN ('impressions', 'clicks', 'leads', 'sales')),
    quantity INTEGER NOT NULL CHECK (quantity BETWEEN 1 AND 999999999),
    revenue_cents INTEGER
      CHECK (revenue_cents IS NULL OR (type = 'sales' AND revenue_cents BETWEEN 0 AND 99999999900)),
    batch_id TEXT
  ) STRICT;
  CREATE INDEX result_entries_by_type
    ON result_entries (type, date, campaign_id, quantity, revenue_cents);
  CREATE INDEX result_entries_by_campaign
    ON result_entries (campaign_id, date, type, quantity, revenue_cents);
  CREATE INDEX result_entries_by_batch ON result_entries (batch_id) WHERE batch_id IS NOT NULL;

  CREATE TABLE budgets (
    id TEXT PRIMARY KEY,
    ${TARGET_COLUMNS},
    amount_cents INTEGER NOT NULL CHECK (amount_cents BETWEEN 1 AND 99999999900),
    ${PERIOD_COLUMNS}
  ) STRICT;
  CREATE INDEX budgets_by_target ON budgets (target_id, period_start);
  ${createBudgetOverlapTrigger('insert')}
  ${createBudgetOverlapTrigger('update')}

  CREATE TABLE budget_plans (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    ${PERIOD_COLUMNS},
    status TEXT NOT NULL CHECK (status IN ('draft', 'applied'))
  ) STRICT;

  CREATE TABLE plan_allocations (
    plan_id TEXT NOT NULL REFERENCES budget_plans ON DELETE CASCADE,
    row_index INTEGER NOT NULL,
    ${TARGET_COLUMNS},
    amount_cents INTEGER CHECK (amount_cents BETWEEN 1 AND 99999999900),
    PRIMARY KEY (plan_id, target_id)
  ) STRICT;

  CREATE TABLE scenarios (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    ${TARGET_COLUMNS},
    baseline_days INTEGER NOT NULL CHECK (baseline_days BETWEEN 1 AND 366),
    budget_change_pct REAL NOT NULL CHECK (budget_change_pct BETWEEN -100 AND 500),
    ctr_change_pct REAL NOT NULL CHECK (ctr_change_pct BETWEEN -50 AND 200),
    created_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE signal_dismissals (
    id TEXT PRIMARY KEY,
    rule_id TEXT NOT NULL CHECK (rule_id IN ('scale', 'cpaRise', 'waste', 'pacing')),
    ${TARGET_COLUMNS},
    ${createDateColumn('dismissed_until')}
  ) STRICT;
`;
