import {useEffect} from 'react';
import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {getAssetKind} from '../../format/asset_links';
import {formatFileSize} from '../../utils/format_file_size';
import {useGraph} from '../app_context';
import {InlineImage, InlineImagePlaceholder} from './inline_image';
import {LinkCard, WEB_URL} from './link_card';
import {MediaCard} from './media_card';

const CARD_BY_KIND = {
  video: {icon: 'video', description: 'Video'},
  audio: {icon: 'audio', description: 'Audio'},
  pdf: {icon: 'page', description: 'PDF'},
  other: {icon: 'file', description: 'File'},
};

const PROBLEM_MESSAGES = {
  missing: 'File not found',
  outsideGraph: 'This file is outside the graph',
};

const GraphAsset = observer(function GraphAsset({source, label, width, height, pagePath}) {
  const {assets} = useGraph();
  const navigation = useNavigation();
  const {scanCount} = assets;
  const asset = assets.getAsset(source, pagePath);
  const title = label || source.split('/').pop();

  useEffect(() => {
    assets.loadAsset(source, pagePath);
  }, [assets, source, pagePath, scanCount]);

  if (!asset) {
    return getAssetKind(source) === 'image' ? (
      <InlineImagePlaceholder width={width} height={height} />
    ) : (
      <MediaCard icon="file" title={title} detail="Loading" />
    );
  }
  if (asset.status !== 'found') {
    return <MediaCard icon="missingFile" title={title} detail={PROBLEM_MESSAGES[asset.status]} />;
  }
  const openViewer = () => navigation.navigate('MediaViewer', {asset, title});
  if (asset.kind === 'image') {
    return (
      <InlineImage
        // A file that a sync tool has completed or replaced is read again.
        key={`${asset.path}:${asset.size}`}
        uri={asset.uri}
        label={title}
        width={width}
        height={height}
        onPress={openViewer}
      />
    );
  }
  const {icon, description} = CARD_BY_KIND[asset.kind];
  return (
    <MediaCard
      icon={icon}
      title={title}
      detail={`${description} · ${formatFileSize(asset.size)}`}
      onPress={openViewer}
    />
  );
});

/** The target of an image or file link on the page `pagePath`. A remote one stays a link. */
export function AssetView({source, label, ...assetProps}) {
  if (WEB_URL.test(source)) {
    return <LinkCard url={source} detail={label || 'Opens in your browser'} />;
  }
  return <GraphAsset source={source} label={label} {...assetProps} />;
}
