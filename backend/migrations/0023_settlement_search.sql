ALTER TABLE settlements
  -- The active Buyer's name and its search text. services/buyerName.ts keeps both current.
  ADD buyer_name text,
  ADD buyer_search_text text NOT NULL DEFAULT '',
  ADD house_number text GENERATED ALWAYS AS (
    lower(coalesce(
      -- In the first part, unless that names a unit: "6 Mill Lane", "3/6 Mill Lane", "Ringweg 6".
      substring(address FROM
        '(?i)^(?!(?:apartment|apt|flat|suite|unit)\M)[^,0-9]*(?:[0-9]+/)?([0-9]+[a-z]?)\M'),
      -- Otherwise the first number before a word: "Flat 2/1, 6 Mill Lane".
      substring(address FROM '(?i)\m([0-9]+[a-z]?) +[^ ,0-9]')
    ))
  ) STORED;

-- Folds as toSearchText does. It lists what to remove (punctuation, symbols and combining marks),
-- because which characters are letters depends on the database's locale.
UPDATE settlements
SET buyer_name = display_name,
  buyer_search_text = regexp_replace(
    replace(replace(replace(replace(
      translate(lower(normalize(display_name, NFKD)), 'ØøŁłĐđÐðĦħıÆŒÞ', 'oollddddhhiæœþ'),
      'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'þ', 'th'),
    '[\u0001-/:-`{-\u00bf\u0300-\u036f\u2000-\u2bff\u3000-\u3004\u3099\u309a\u30fb]', '', 'g'
  )
FROM memberships JOIN users ON users.id = user_id
WHERE settlement_id = settlements.id AND active AND role = 'Buyer';
