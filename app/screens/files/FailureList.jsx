import { useState } from "react";
import Button from "../../components/Button";
import Row from "../../components/Row";
import Section from "../../components/Section";
import { formatCount } from "../../utils/format";

const PAGE_SIZE = 20;

/** Each file that failed, with why. */
export default function FailureList({ title, failures }) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const hiddenCount = failures.length - limit;

  return (
    <Section title={title}>
      {failures.slice(0, limit).map(({ file, message }) => (
        <Row
          key={file.key}
          icon="alert-circle-outline"
          tone="danger"
          label={file.name}
          detail={message}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          label={`Show more (${formatCount(hiddenCount)})`}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
