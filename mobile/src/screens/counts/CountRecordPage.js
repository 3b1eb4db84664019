import { differs, inBinOrder } from "@benchstock/domain/counts/lines.js";
import { can } from "@benchstock/domain/permissions.js";
import { useCallback } from "react";
import { loadCount } from "../../actions/counts";
import { canSharePdf, printHtml, sharePdf } from "../../actions/inspection";
import { Banner, Card, ErrorNotice, Fact, Notice, Page, SmallButton, Spinner } from "../../components/Common";
import { PendingPill } from "../../components/Inventory/ItemPills";
import { useAction } from "../../hooks/useAction";
import { useLoad } from "../../hooks/useLoad";
import { useIsOffline } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { heldLines } from "../../queries/counts";
import { useMembership } from "../../stores/session";
import { nameOfCount } from "../../utils/counts";
import { joinFacts } from "../../utils/quantities";
import { AwayAtFinish } from "./AwayAtFinish";
import { CountPill } from "./CountPill";
import { countHtml, factsOfCount } from "./countSheet";
import { Differences, LineList } from "./LineList";
import { PostDifferences, PostingPage, usePosting } from "./PostDifferences";

/** The count and all its `lines`, from the server where this device no longer has them. */
function useRecord(view, countId, held) {
  const lines = held && heldLines(view, held);
  // Asked again whenever the count is saved, since posting gives its lines their results.
  const wanted = view.loaded && !lines && `${countId} ${held?.version}`;
  const load = useLoad(useCallback(async () => wanted && loadCount(countId), [wanted, countId]));
  return { count: held ?? load.data, lines: lines || load.data?.lines, load };
}

export function CountRecordPage({ view, countId, count: held }) {
  const membership = useMembership();
  const isOffline = useIsOffline();
  const { count, lines, load } = useRecord(view, countId, held);
  const paper = useAction((output) => output(countHtml(count, inBinOrder(lines), membership, view.seal)));
  const posting = usePosting(view, held);
  const problem = isOffline ? (
    <Notice icon="cloud-off" message={t("counts.onServer")} />
  ) : (
    <ErrorNotice error={load.error} onRetry={load.retry} />
  );
  const waiting = !lines && (load.error ? problem : <Spinner />);
  if (!count || count.state === "open") return <Page title={t("counts.title")}>{waiting || <Spinner />}</Page>;

  const share = { icon: "share", label: t("inspection.share"), onPress: () => paper.run(sharePdf) };
  const print = { icon: "printer", label: t("inspection.print"), onPress: () => paper.run(printHtml) };
  const actions = lines ? [canSharePdf && share, print].filter(Boolean) : [];
  const isUnposted = held?.unpostedCount > 0;
  const mayPost = isUnposted && can(view.actor, "adjust", held.sectionId);
  const settled = lines ? lines.filter((line) => line.result && (differs(line) || line.result !== "matched")) : [];
  const additions = lines ? lines.filter(({ isAddition }) => isAddition) : [];
  const uncounted = lines ? lines.filter(({ counted }) => counted === null) : [];
  const paperProblem = <ErrorNotice error={paper.error} onRetry={paper.retry} />;
  const title = nameOfCount(count);
  const banner = (
    <Banner slim title={count.sectionName} subtitle={t("counts.itemsCounted", { count: count.lineCount })} />
  );
  const record = (
    <>
      {!mayPost && paperProblem}
      {isUnposted && <PostDifferences view={view} count={held} posting={posting} mayPost={mayPost} />}
      <Card
        title={t("counts.record")}
        aside={count.pending ? <PendingPill row={count} /> : <CountPill count={count} />}
      >
        {factsOfCount(count).map(([label, value]) => (
          <Fact key={label} label={label}>
            {value}
          </Fact>
        ))}
        {mayPost && paperProblem}
        {mayPost && actions.map((action) => <SmallButton key={action.label} {...action} />)}
      </Card>
      {waiting}
      {settled.length > 0 && (
        <Differences lines={inBinOrder(settled)} resultOf={({ result }) => t(`counts.results.${result}`)} />
      )}
      {additions.length > 0 && (
        <LineList
          title={t("counts.additions", { count: additions.length })}
          rows={inBinOrder(additions)}
          describe={({ counted, userName }) => joinFacts(t("counts.counted", { quantity: counted }), userName)}
        />
      )}
      {lines && <AwayAtFinish lines={inBinOrder(lines)} />}
      {uncounted.length > 0 && (
        <LineList title={t("counts.uncounted", { count: uncounted.length })} rows={inBinOrder(uncounted)} />
      )}
    </>
  );

  if (mayPost)
    return (
      <PostingPage key={held.postedAt} count={held} {...{ title, banner, posting }}>
        {record}
      </PostingPage>
    );
  return (
    <Page {...{ title, actions }}>
      {banner}
      {record}
    </Page>
  );
}
