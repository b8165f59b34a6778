-- The stored values and their Japanese labels. A sheet may use either.
CREATE VIEW list_values (list, value, label) AS
SELECT 'industry', * FROM (VALUES
  ('software', 'IT・ソフトウェア'), ('automotive', '自動車・部品'),
  ('machinery', '機械・工作機械'), ('electronics', '電気・電子'),
  ('aerospace', '航空宇宙'), ('materials', '素材・化学'), ('food', '食品'),
  ('construction', '建設・住宅'), ('energy', 'エネルギー・インフラ'),
  ('logistics', '物流・運輸'), ('trading', '商社'), ('retail', '小売・流通'),
  ('finance', '金融・保険'), ('real_estate', '不動産'),
  ('healthcare', '医療・福祉'), ('education', '教育'),
  ('media', '広告・メディア'), ('services', 'サービス'),
  ('public_sector', '官公庁・団体'), ('other', 'その他')
) AS industries
UNION ALL
SELECT 'prefecture', * FROM (VALUES
  ('aichi', '愛知県'), ('gifu', '岐阜県'), ('mie', '三重県'),
  ('hokkaido', '北海道'), ('aomori', '青森県'), ('iwate', '岩手県'),
  ('miyagi', '宮城県'), ('akita', '秋田県'), ('yamagata', '山形県'),
  ('fukushima', '福島県'), ('ibaraki', '茨城県'), ('tochigi', '栃木県'),
  ('gunma', '群馬県'), ('saitama', '埼玉県'), ('chiba', '千葉県'),
  ('tokyo', '東京都'), ('kanagawa', '神奈川県'), ('niigata', '新潟県'),
  ('toyama', '富山県'), ('ishikawa', '石川県'), ('fukui', '福井県'),
  ('yamanashi', '山梨県'), ('nagano', '長野県'), ('shizuoka', '静岡県'),
  ('shiga', '滋賀県'), ('kyoto', '京都府'), ('osaka', '大阪府'),
  ('hyogo', '兵庫県'), ('nara', '奈良県'), ('wakayama', '和歌山県'),
  ('tottori', '鳥取県'), ('shimane', '島根県'), ('okayama', '岡山県'),
  ('hiroshima', '広島県'), ('yamaguchi', '山口県'),
  ('tokushima', '徳島県'), ('kagawa', '香川県'), ('ehime', '愛媛県'),
  ('kochi', '高知県'), ('fukuoka', '福岡県'), ('saga', '佐賀県'),
  ('nagasaki', '長崎県'), ('kumamoto', '熊本県'), ('oita', '大分県'),
  ('miyazaki', '宮崎県'), ('kagoshima', '鹿児島県'), ('okinawa', '沖縄県'),
  ('overseas', '海外')
) AS prefectures;

CREATE FUNCTION trim_cell(cell text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN btrim(coalesce(cell, ''), E' \t\r\n\u00a0\u3000\ufeff');

CREATE FUNCTION fold_cell(cell text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN regexp_replace(lower(normalize(trim_cell(cell), NFKC)), '\s', '', 'g');

-- Unlike fold_search_text, it keeps さくら and サクラ apart: they are two companies.
CREATE FUNCTION fold_company_name(name text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN replace(replace(fold_cell(name), '(株)', '株式会社'), '(有)', '有限会社');

-- An unknown cell is returned as it is, for the table's constraint to refuse.
CREATE FUNCTION parse_list_value(list_name text, cell text) RETURNS text
LANGUAGE sql STABLE
RETURN coalesce(
  (
    SELECT value FROM list_values
    WHERE list = list_name AND fold_cell(cell) IN (
      value, fold_cell(label), regexp_replace(label, '[都府県]$', '')
    )
  ),
  trim_cell(cell)
);

CREATE FUNCTION parse_booth_number(cell text) RETURNS text LANGUAGE plpgsql AS $$
BEGIN
  IF fold_cell(cell) ~ '^(\d+月\d+日|\d{4}/\d+/\d+)$' THEN
    RAISE 'ブース番号 "%" was converted to a date. Format the column as text.', cell;
  END IF;
  RETURN regexp_replace(
    upper(fold_cell(cell)), '(?<=[A-Z0-9])[\u2010-\u2015\u2212ー]', '-', 'g'
  );
END $$;

CREATE FUNCTION parse_employee_count(cell text) RETURNS integer LANGUAGE plpgsql AS $$
DECLARE
  digits text := substring(fold_cell(cell) FROM '^約?(\d+|\d{1,3}(?:,\d{3})+)[名人]?$');
BEGIN
  IF digits IS NULL THEN
    RAISE '従業員数 "%" must be a whole number, such as 1,200.', trim_cell(cell);
  END IF;
  RETURN replace(digits, ',', '');
END $$;

CREATE FUNCTION parse_yes_no(cell text) RETURNS boolean LANGUAGE plpgsql AS $$
BEGIN
  IF fold_cell(cell) IN ('○', '〇', '◯', 'あり', '有', '有り', 'はい', 'yes', 'true', '1') THEN
    RETURN true;
  ELSIF fold_cell(cell) IN ('', '×', '-', 'なし', '無', '無し', 'いいえ', 'no', 'false', '0') THEN
    RETURN false;
  END IF;
  RAISE 'エンジニア採用 "%" must be ○, × or blank.', cell;
END $$;

-- Creates or updates one company and its exhibit.
CREATE FUNCTION import_exhibitor(target_fair_id uuid, cells text[]) RETURNS companies
LANGUAGE plpgsql AS $$
DECLARE
  company companies;
  namesakes companies[];
BEGIN
  company.name := trim_cell(cells[2]);
  company.industry := parse_list_value('industry', cells[3]);
  company.prefecture := parse_list_value('prefecture', cells[4]);
  company.employees := parse_employee_count(cells[5]);
  company.summary := trim_cell(cells[6]);

  namesakes := ARRAY(
    SELECT companies FROM companies
    WHERE fold_company_name(name) = fold_company_name(company.name)
  );
  -- Merging two companies would show one's candidates to the other's staff.
  IF cardinality(namesakes) > 1 THEN
    RAISE 'Several companies are named "%". Give them distinct names.', company.name;
  ELSIF (namesakes[1]).prefecture <> company.prefecture THEN
    RAISE '"%" is stored with prefecture "%", not "%". Correct one, or use distinct names.',
      company.name, (namesakes[1]).prefecture, company.prefecture;
  END IF;

  company.id := coalesce((namesakes[1]).id, gen_random_uuid());
  INSERT INTO companies (id, name, industry, prefecture, employees, summary)
  VALUES (
    company.id, company.name, company.industry, company.prefecture, company.employees,
    company.summary
  )
  ON CONFLICT (id) DO UPDATE SET
    industry = excluded.industry,
    employees = excluded.employees,
    summary = coalesce(nullif(excluded.summary, ''), companies.summary);

  INSERT INTO exhibits (fair_id, company_id, booth_no, engineer_hiring)
  VALUES (target_fair_id, company.id, parse_booth_number(cells[1]), parse_yes_no(cells[7]))
  ON CONFLICT (company_id, fair_id) DO UPDATE SET
    booth_no = excluded.booth_no, engineer_hiring = excluded.engineer_hiring;
  RETURN company;
END $$;

-- Reads the temporary table exhibitor_sheet, skipping blank rows, and title rows of
-- one or two cells above the header. Returns the number of exhibitors imported.
CREATE FUNCTION import_exhibitors(target_fair_id uuid) RETURNS integer
LANGUAGE plpgsql AS $$
DECLARE
  expected_header CONSTANT text :=
    'ブース番号,企業名,業種,本社所在地,従業員数,事業内容,エンジニア採用';
  has_header boolean := false;
  sheet_row record;
  company companies;
  imported_ids uuid[] := '{}';
  error_detail text;
BEGIN
  -- Frees the booth numbers of the sheet's companies, so that two of them can swap.
  UPDATE exhibits SET booth_no = exhibits.id::text
  FROM companies
  WHERE exhibits.fair_id = target_fair_id AND companies.id = exhibits.company_id
    AND fold_company_name(companies.name) IN (
      SELECT fold_company_name(name) FROM exhibitor_sheet
    );

  FOR sheet_row IN
    SELECT
      row_number,
      ARRAY[booth_no, name, industry, prefecture, employees, summary, engineer_hiring] AS cells
    FROM exhibitor_sheet ORDER BY row_number
  LOOP
    CONTINUE WHEN fold_cell(array_to_string(sheet_row.cells, '')) = '';
    BEGIN
      IF has_header THEN
        company := import_exhibitor(target_fair_id, sheet_row.cells);
        IF company.id = ANY (imported_ids) THEN
          RAISE '"%" is also on an earlier row.', company.name;
        END IF;
        imported_ids := imported_ids || company.id;
      ELSIF fold_cell(array_to_string(sheet_row.cells, ',')) = expected_header THEN
        has_header := true;
      ELSIF cardinality(array_remove(sheet_row.cells, NULL)) > 2 THEN
        RAISE 'The header must be "%". If it is, check ENCODING.', expected_header;
      END IF;
    EXCEPTION WHEN OTHERS THEN
      GET STACKED DIAGNOSTICS error_detail = PG_EXCEPTION_DETAIL;
      RAISE 'Row %: %', sheet_row.row_number, SQLERRM USING
        ERRCODE = SQLSTATE,
        DETAIL = coalesce(nullif(error_detail, ''), array_to_string(sheet_row.cells, ','));
    END;
  END LOOP;

  IF cardinality(imported_ids) = 0 THEN
    RAISE 'The sheet has no exhibitor rows below a header "%".', expected_header;
  END IF;
  RETURN cardinality(imported_ids);
END $$;
