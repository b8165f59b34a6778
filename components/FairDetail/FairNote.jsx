import { ListRow, RowGroup } from '../common';

export default function FairNote({ body, ...rowProps }) {
  return (
    <RowGroup>
      <ListRow accessible subtitle={body} {...rowProps} />
    </RowGroup>
  );
}
