import { beforeAll, expect, it } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { findExpandedAncestors, loadLayoutEngine } from './layout';

beforeAll(loadLayoutEngine);

function renderCenteredCard(scrollViewStyle: ViewStyle) {
  return render(
    <View style={{ flex: 1, alignItems: 'center' }}>
      <View>
        <ScrollView style={scrollViewStyle}>
          <View style={{ width: 100, height: 100 }} />
        </ScrollView>
      </View>
    </View>,
  ).toJSON();
}

it('reports a ScrollView that expands a content-sized parent', () => {
  expect(findExpandedAncestors(renderCenteredCard({}), 1)).toEqual([
    expect.stringContaining('from 100x100 to 100x740'),
  ]);
});

it('accepts a ScrollView with flexGrow 0', () => {
  expect(findExpandedAncestors(renderCenteredCard({ flexGrow: 0 }), 1)).toEqual([]);
});
